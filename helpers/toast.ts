import {createContext} from 'react';
import {useRequiredContext} from './useRequiredContext';

type ShowToast = (message: string) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns the function that confirms a success on this screen. */
export const useToast = (): ShowToast => useRequiredContext(ToastContext);
