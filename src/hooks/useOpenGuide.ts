import { openGuideOf } from '../store/guideStore';
import { useAppStore } from './useRuntime';

export const useOpenGuide = () => useAppStore('guide', openGuideOf);
