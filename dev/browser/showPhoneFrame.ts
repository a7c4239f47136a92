/** Loads this page again in a phone-sized frame, so that the app sees a phone's viewport. */
export function showPhoneFrame(): void {
  const frameUrl = new URL(location.href);
  frameUrl.searchParams.set('insets', '');

  const frame = document.createElement('iframe');
  frame.title = 'Lesson Notes';
  frame.src = frameUrl.href;

  const panel = document.createElement('aside');
  panel.id = 'panel';

  document.body.className = 'phone-frame';
  document.body.replaceChildren(frame, panel);
}
