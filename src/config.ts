export interface Config {
  apiUrl: string;
  helpLineNumber: string;
}

export function readConfig(apiUrl: string | undefined): Config {
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');
  }
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    helpLineNumber: process.env.EXPO_PUBLIC_HELP_LINE ?? '135',
  };
}
