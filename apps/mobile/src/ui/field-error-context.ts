import { createContext } from 'react';
import type { ViewInstance } from 'react-native';

/** Registers an error's view with the enclosing `FormScrollView` and returns its cleanup. */
export const FieldErrorContext = createContext<((view: ViewInstance) => () => void) | null>(null);
