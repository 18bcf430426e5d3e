import { createContext } from 'react';

/** @type {import('react').Context<import('@/runtime/app/loadRuntime').Runtime | null>} */
export const RuntimeContext = createContext(null);

/** @type {import('react').Context<import('@/runtime/auth/createSession').Session | null>} */
export const SessionContext = createContext(null);

/** @type {import('react').Context<{ isDemo: boolean, enterDemo: () => Promise<void>, exitDemo: () => void } | null>} */
export const DemoContext = createContext(null);
