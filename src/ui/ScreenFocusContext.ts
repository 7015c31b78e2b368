import { createContext } from 'react';

/** False inside a hidden tab or a covered screen. Unlike useIsFocused, it can be read outside a navigator. */
export const ScreenFocusContext = createContext(true);
