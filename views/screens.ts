import type {ComponentType} from 'react';
import closeIcon from '../assets/icons/close.png';
import settingsIcon from '../assets/icons/settings.png';
import {commonStrings} from '../components/strings';
import type {
  AnalysisScreenProps,
  ScreenName,
  TopBarButtonId,
} from '../services/Navigator';
import {AllTagsScreen} from './all-tags/AllTagsScreen';
import {strings as allTagsStrings} from './all-tags/strings';
import {AnalyzingScreen} from './analyzing/AnalyzingScreen';
import {strings as analyzingStrings} from './analyzing/strings';
import {CameraScreen} from './camera/CameraScreen';
import {ExportScreen} from './export/ExportScreen';
import {strings as exportStrings} from './export/strings';
import {FiltersScreen} from './filters/FiltersScreen';
import {strings as filtersStrings} from './filters/strings';
import {HomeScreen} from './home/HomeScreen';
import {strings as homeStrings} from './home/strings';
import {LicensesScreen} from './licenses/LicensesScreen';
import {strings as licensesStrings} from './licenses/strings';
import {PrivacyScreen} from './privacy/PrivacyScreen';
import {strings as privacyStrings} from './privacy/strings';
import {ReportScreen} from './report/ReportScreen';
import {strings as reportStrings} from './report/strings';
import {SettingsScreen} from './settings/SettingsScreen';
import {strings as settingsStrings} from './settings/strings';

export interface TopBarAction {
  id: TopBarButtonId;
  label: string;
  /** A white 24 pt image asset. */
  icon: number;
}

export interface TopBarDefinition {
  title: string;
  leftAction?: TopBarAction;
  rightAction?: TopBarAction;
}

export interface ScreenDefinition {
  /** Receives its route's props. */
  component: ComponentType<AnalysisScreenProps>;
  presentation: 'push' | 'modal';
  /** Null for a screen that draws behind the status bar. */
  topBar: TopBarDefinition | null;
  /** Removes the back arrow and swipe, and sends Android's back button to the screen. */
  interceptsBack?: boolean;
}

const CLOSE_ACTION: TopBarAction = {
  id: 'close',
  label: commonStrings.close,
  icon: closeIcon,
};
const SETTINGS_ACTION: TopBarAction = {
  id: 'settings',
  label: settingsStrings.title,
  icon: settingsIcon,
};

export const SCREENS: Record<ScreenName, ScreenDefinition> = {
  Home: {
    component: HomeScreen,
    presentation: 'push',
    topBar: {title: homeStrings.title, rightAction: SETTINGS_ACTION},
  },
  Camera: {component: CameraScreen, presentation: 'push', topBar: null},
  Analyzing: {
    component: AnalyzingScreen,
    presentation: 'push',
    topBar: {title: analyzingStrings.title},
    interceptsBack: true,
  },
  Report: {
    component: ReportScreen,
    presentation: 'push',
    topBar: {title: reportStrings.title},
  },
  AllTags: {
    component: AllTagsScreen,
    presentation: 'push',
    topBar: {title: allTagsStrings.title},
  },
  Filters: {
    component: FiltersScreen,
    presentation: 'modal',
    topBar: {title: filtersStrings.title, leftAction: CLOSE_ACTION},
  },
  Export: {
    component: ExportScreen,
    presentation: 'modal',
    topBar: {title: exportStrings.title, leftAction: CLOSE_ACTION},
  },
  Settings: {
    component: SettingsScreen,
    presentation: 'push',
    topBar: {title: settingsStrings.title},
  },
  Privacy: {
    component: PrivacyScreen,
    presentation: 'push',
    topBar: {title: privacyStrings.title},
  },
  Licenses: {
    component: LicensesScreen,
    presentation: 'push',
    topBar: {title: licensesStrings.title},
  },
};
