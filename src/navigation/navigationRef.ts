import { createNavigationContainerRef, type ParamListBase } from '@react-navigation/native';

/** Navigates from outside a screen, for deep links and notifications. */
export const navigationRef = createNavigationContainerRef<ParamListBase>();
