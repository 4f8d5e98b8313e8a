import { registerApp } from '@/registerApp';
import { phoneDevice } from '@/services/phone/phoneDevice';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("Build with EXPO_PUBLIC_API_URL set to the Bwalo server's address.");

registerApp({ apiUrl, device: phoneDevice });
