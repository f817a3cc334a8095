export interface AnalysisScreenProps {
  analysisId: string;
}

/** A screen's name with the props that it takes. */
export type Route =
  | {
      name: 'Home' | 'Camera' | 'Settings' | 'Licenses' | 'Privacy';
      props?: undefined;
    }
  | {
      name: 'Analyzing' | 'Report' | 'AllTags' | 'Filters' | 'Export';
      props: AnalysisScreenProps;
    };

export type ScreenName = Route['name'];

export type TopBarButtonId = 'settings' | 'close';

/** `back` is Android's back button, on a screen that intercepts it. */
export type NavigationButtonId = TopBarButtonId | 'back';

export type Unsubscribe = () => void;

/** One screen's access to navigation. A command resolves when its transition ends. */
export interface Navigator {
  openScreen(route: Route): Promise<void>;
  /** Shows route directly above Home, in place of this screen. */
  replaceScreen(route: Route): Promise<void>;
  closeScreen(): Promise<void>;
  addButtonListener(
    listener: (buttonId: NavigationButtonId) => void,
  ): Unsubscribe;
  /** False while another screen covers this one. */
  isVisible(): boolean;
  addVisibilityListener(listener: () => void): Unsubscribe;
}
