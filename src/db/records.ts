import { z } from 'zod';
import {
  billingPageRequestSchema,
  billingPageSchema,
  entitlementSchema,
} from '../../contract/billing';
import {
  answerSchema,
  cautionSchema,
  goalTextSchema,
  languageSchema,
} from '../../contract/guide';

export const MEMO_CHARACTERS = 1000;

const time = z.iso.datetime();

export const idListSchema = z.array(z.string());

export const settingsSchema = z.object({
  installId: z.uuid(),
  onboardingDone: z.boolean(),
  readAloud: z.boolean(),
  speechRate: z.enum(['slow', 'normal']),
  providerNoteSeen: z.boolean(),
  pictureTipSeen: z.boolean(),
});

export const cachedEntitlementSchema = entitlementSchema.extend({
  checkedAt: time,
  /** The latest time the clock has shown, which exposes a clock set back. */
  latestSeenAt: time,
});

export const pendingBillingPageSchema = z.object({
  request: billingPageRequestSchema,
  page: billingPageSchema,
});

/** A picture's id becomes the id of its guide. */
const pictureSchema = z.object({
  id: z.uuid(),
  /** A file name: the folder moves when iOS updates the app. */
  imageUri: z.string(),
  imageWidth: z.int().positive(),
  imageHeight: z.int().positive(),
  imageHash: z.string(),
});

export const guideSchema = z.object({
  ...pictureSchema.shape,
  ...answerSchema.shape,
  goalId: z.uuid(),
  language: languageSchema,
  memo: z.string().max(MEMO_CHARACTERS),
  createdAt: time,
});

export const goalSchema = z.object({
  id: z.uuid(),
  text: goalTextSchema.nullable(),
  status: z.enum(['open', 'done']),
  guideIds: z.array(z.uuid()),
  /** Where "Continue" leads. With no step, it asks for the next screenshot. */
  progress: z.object({
    guideId: z.uuid(),
    stepIndex: z.int().min(0).nullable(),
  }),
  createdAt: time,
  lastActivityAt: time,
});

/** The question being put together. */
export const draftSchema = z.object({
  goalText: z.string(),
  continuedGoalId: z.uuid().nullable(),
  picture: pictureSchema.nullable(),
  /** What a failed ask found in this picture. */
  caution: cautionSchema.nullable(),
  waitingFor: z.enum(['photo_access', 'answer']).nullable(),
});

/** The guide on screen. */
export const bookmarkSchema = z.object({
  guideId: z.uuid(),
  stepIndex: z.int().min(0),
  readOnly: z.boolean(),
  unsavedMemo: z.string().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;
export type PendingBillingPage = z.infer<typeof pendingBillingPageSchema>;
export type Picture = z.infer<typeof pictureSchema>;
export type Guide = z.infer<typeof guideSchema>;
export type Goal = z.infer<typeof goalSchema>;
export type Draft = z.infer<typeof draftSchema>;
export type Bookmark = z.infer<typeof bookmarkSchema>;

export const defaultSettings = (installId: string): Settings => ({
  installId,
  onboardingDone: false,
  readAloud: true,
  speechRate: 'normal',
  providerNoteSeen: false,
  pictureTipSeen: false,
});

export const EMPTY_DRAFT: Draft = {
  goalText: '',
  continuedGoalId: null,
  picture: null,
  caution: null,
  waitingFor: null,
};
