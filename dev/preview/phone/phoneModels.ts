const insets = (top: number, bottom: number) => ({
  top,
  bottom,
  left: 0,
  right: 0,
});

export const PHONE_MODELS = {
  iphone: { platform: 'ios', insets: insets(47, 34) },
  iphoneHomeButton: { platform: 'ios', insets: insets(20, 0) },
  android: { platform: 'android', insets: insets(32, 24) },
} as const;

export type PhoneModel = keyof typeof PHONE_MODELS;
