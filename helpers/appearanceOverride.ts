import {createContext} from 'react';

/** Fixes the theme of a subtree, whatever the Appearance setting is. */
export const AppearanceOverrideContext = createContext<'dark' | null>(null);
