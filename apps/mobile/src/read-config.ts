import { z } from 'zod';

export interface AppConfig {
  apiBaseUrl: string;
}

const httpUrlSchema = z.url({ protocol: /^https?$/ });

/** Expo inlines each `process.env.EXPO_PUBLIC_*` expression when it bundles the app. */
export function readConfig(): AppConfig {
  const apiUrl = httpUrlSchema.safeParse(process.env.EXPO_PUBLIC_API_URL);
  if (!apiUrl.success) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's http or https URL, received ${process.env.EXPO_PUBLIC_API_URL}`,
    );
  }
  return { apiBaseUrl: apiUrl.data.replace(/\/$/, '') };
}
