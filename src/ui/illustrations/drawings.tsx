import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

export const HIGHLIGHT_COLOR = '#F6CF8B';

interface DrawingProps {
  ink: string;
  paper: string;
  tint: string;
}

function Line({ path, color, width = 5 }: { path: string; color: string; width?: number }): ReactElement {
  return (
    <Path
      d={path}
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    />
  );
}

function Page({ paper, children }: DrawingProps & { children: ReactElement[] }): ReactElement {
  return (
    <G transform="rotate(-6 95 72)">
      <Rect x={54} y={22} width={82} height={100} rx={12} fill={paper} />
      {children}
    </G>
  );
}

/** Each drawing fills a 190 by 140 view box, over the shared ellipse and sun. */
export const DRAWINGS = {
  calendar: ({ ink, paper }: DrawingProps): ReactElement => (
    <G transform="rotate(-6 95 72)">
      <Rect x={48} y={28} width={94} height={88} rx={14} fill={paper} />
      <Path d="M48 52V42a14 14 0 0 1 14-14h66a14 14 0 0 1 14 14v10z" fill={ink} />
      <Line path="M73 21v14M117 21v14" color="#1E1C19" />
      <Line path="M79 85l11 11 22-25" color={ink} width={6} />
    </G>
  ),
  students: ({ ink, paper }: DrawingProps): ReactElement => (
    <G>
      <Circle cx={120} cy={56} r={16} fill={paper} />
      <Path d="M92 106a28 28 0 0 1 56 0v2a6 6 0 0 1-6 6H92z" fill={paper} />
      <Circle cx={76} cy={52} r={19} fill={ink} />
      <Path d="M43 110a33 33 0 0 1 66 0v2a6 6 0 0 1-6 6H49a6 6 0 0 1-6-6z" fill={ink} />
    </G>
  ),
  notebook: (props: DrawingProps): ReactElement => (
    <Page {...props}>
      <Line path="M47 44h14M47 62h14M47 80h14M47 98h14M76 48h32" color={props.ink} />
      <Line path="M76 66h44M76 82h44M76 98h22" color={props.tint} />
      <Path d="M141 62l10 8-27 35-13 5 2-14z" fill={props.ink} />
    </Page>
  ),
  checklist: (props: DrawingProps): ReactElement => (
    <Page {...props}>
      <Line path="M67 48l5 5 9-10M67 73l5 5 9-10" color={props.ink} width={4} />
      <Line path="M92 49h30M92 74h30M92 99h18" color={props.tint} />
      <Circle cx={74} cy={99} r={6} stroke={props.ink} strokeWidth={3} fill="none" />
    </Page>
  ),
  chart: ({ ink, paper, tint }: DrawingProps): ReactElement => (
    <G transform="rotate(-5 95 72)">
      <Rect x={42} y={32} width={106} height={84} rx={14} fill={paper} />
      <Line path="M63 98V84M84 98V70M105 98V77" color={ink} width={11} />
      <Line path="M126 98V52" color={tint} width={11} />
    </G>
  ),
  wallet: ({ ink, paper }: DrawingProps): ReactElement => (
    <G transform="rotate(-5 95 72)">
      <Rect x={58} y={28} width={70} height={44} rx={8} fill={paper} transform="rotate(-9 93 50)" />
      <Rect x={44} y={48} width={102} height={68} rx={14} fill={ink} />
      <Rect x={114} y={70} width={38} height={24} rx={12} fill={paper} />
      <Circle cx={127} cy={82} r={5} fill={HIGHLIGHT_COLOR} />
    </G>
  ),
  ticket: ({ ink, paper, tint }: DrawingProps): ReactElement => (
    <G transform="rotate(-7 95 72)">
      <Rect x={38} y={38} width={114} height={72} rx={14} fill={paper} />
      {[61, 84, 107, 130].map((centerX, index) => (
        <G key={centerX}>
          <Circle cx={centerX} cy={62} r={8} fill={ink} />
          <Circle cx={centerX} cy={86} r={8} fill={index === 0 ? ink : tint} />
        </G>
      ))}
    </G>
  ),
  search: (props: DrawingProps): ReactElement => (
    <Page {...props}>
      <Line path="M70 44h48M70 60h20M70 76h10" color={props.tint} />
      <Circle cx={110} cy={84} r={21} fill={props.paper} stroke={props.ink} strokeWidth={7} />
      <Line path="M126 100l17 17" color={props.ink} width={9} />
    </Page>
  ),
  messages: ({ ink, paper }: DrawingProps): ReactElement => (
    <G>
      <Path
        d="M98 62h40a14 14 0 0 1 14 14v46l-16-12H98a14 14 0 0 1-14-14V76a14 14 0 0 1 14-14z"
        fill={paper}
      />
      <Path d="M54 28h54a14 14 0 0 1 14 14v28a14 14 0 0 1-14 14H58L40 98V42a14 14 0 0 1 14-14z" fill={ink} />
      <Path d="M81 70S66 61 66 51a8 8 0 0 1 15-4 8 8 0 0 1 15 4c0 10-15 19-15 19z" fill={paper} />
    </G>
  ),
  shield: ({ ink, paper }: DrawingProps): ReactElement => (
    <G transform="rotate(-5 95 72)">
      <Path d="M95 18l44 15v36c0 28-19 46-44 56-25-10-44-28-44-56V33z" fill={ink} />
      <Rect x={77} y={64} width={36} height={29} rx={7} fill={paper} />
      <Line path="M84 64v-7a11 11 0 0 1 22 0v7" color={paper} />
      <Circle cx={95} cy={78} r={4} fill={ink} />
    </G>
  ),
  bell: ({ ink, paper }: DrawingProps): ReactElement => (
    <G transform="rotate(-10 95 72)">
      <Circle cx={95} cy={108} r={13} fill={paper} />
      <Path
        d="M95 26a31 31 0 0 1 31 31v22l10 17a5 5 0 0 1-4 8H58a5 5 0 0 1-4-8l10-17V57a31 31 0 0 1 31-31z"
        fill={ink}
      />
      <Line path="M77 58a18 18 0 0 1 12-17" color={paper} width={4} />
    </G>
  ),
  cloud: ({ ink, paper }: DrawingProps): ReactElement => (
    <G>
      <Path d="M62 108a24 24 0 0 1-3-48 35 35 0 0 1 68-3 26 26 0 0 1 1 51z" fill={paper} />
      <Line path="M94 94V62M80 75l14-14 14 14" color={ink} width={6} />
    </G>
  ),
  spreadsheet: (props: DrawingProps): ReactElement => (
    <Page {...props}>
      <Path d="M54 46V34a12 12 0 0 1 12-12h58a12 12 0 0 1 12 12v12z" fill={props.ink} />
      <Line path="M67 63h16M67 83h16M67 103h16" color={props.ink} />
      <Line path="M97 63h26M97 83h26M97 103h26" color={props.tint} />
    </Page>
  ),
  key: ({ ink, paper }: DrawingProps): ReactElement => (
    <G transform="rotate(-6 95 72)">
      <Line path="M76 62V45a20 20 0 0 1 39-6" color={paper} width={10} />
      <Rect x={58} y={60} width={76} height={58} rx={14} fill={ink} />
      <Circle cx={96} cy={83} r={7} fill={paper} />
      <Line path="M96 86v13" color={paper} width={6} />
    </G>
  ),
  warning: (props: DrawingProps): ReactElement => (
    <Page {...props}>
      <Line path="M95 48v32" color={props.ink} width={9} />
      <Circle cx={95} cy={97} r={5.5} fill={props.ink} />
    </Page>
  ),
};
