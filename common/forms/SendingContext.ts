import { createContext } from 'react';

/** True inside a form or sheet that is being sent, which disables every control in it. */
export const SendingContext = createContext(false);
