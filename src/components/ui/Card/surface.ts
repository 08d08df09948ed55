import { createContext } from 'react';
import type { surfaces } from '../../../styles/theme';

export const SurfaceContext = createContext<keyof typeof surfaces>('backdrop');
