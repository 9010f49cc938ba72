import { createContext, type ReactNode } from 'react';

/** What the footer of the topmost screen or sheet shows above its actions. */
export const PinnedNoticeContext = createContext<ReactNode>(null);
