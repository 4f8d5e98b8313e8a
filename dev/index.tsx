import { registerApp } from '@/registerApp';
import { phoneDevice } from '@/services/phone/phoneDevice';
import { createLocalPush } from './app/localPush';

registerApp({
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000',
  device: phoneDevice,
  push: createLocalPush(),
});
