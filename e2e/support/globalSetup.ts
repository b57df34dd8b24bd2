import {startStack} from './stack';

export default async function setUpStack(): Promise<() => Promise<void>> {
  const {previewUrl, stopStack} = await startStack();
  process.env.PREVIEW_URL = previewUrl;
  return stopStack;
}
