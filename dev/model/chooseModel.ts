import { readModelSettings } from '../../server/src/config';
import { createOpenAiCompatibleModel } from '../../server/src/guide/openAiCompatibleModel';
import type { VisionModel } from '../../server/src/guide/visionModel';
import { createStandInModel } from './standInModel';

export interface ChosenModel extends VisionModel {
  name: string;
  isStandIn: boolean;
  close(): Promise<void>;
}

export function chooseModel(environment: NodeJS.ProcessEnv): ChosenModel {
  if (!environment.MODEL_BASE_URL?.trim()) {
    return { ...createStandInModel(), name: 'stand-in', isStandIn: true };
  }
  const settings = readModelSettings(environment);
  return {
    ...createOpenAiCompatibleModel(settings),
    name: settings.MODEL_NAME,
    isStandIn: false,
    close: () => Promise.resolve(),
  };
}
