export { expect } from '@playwright/test';

export type { ApiClient } from './apiClient';
export type { TestDatabase } from './database';
export { test } from './fixtures';
export { readMail, waitForMail } from './mail';
export { generateCpf, generateEmail, type Account, type Period, type Person } from './people';
export { choosePhotos, generateJpeg } from './photos';
export { createRequest, moveRequest, uploadPhoto } from './requests';
export { signIn, submitCredentials } from './signIn';
