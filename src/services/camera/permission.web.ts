import type { CameraAccess } from './cameraAccess';

/** A browser may keep saying "prompt" after an answer that holds for this visit only. */
let lastAnswer: CameraAccess = 'notAsked';

export async function checkCameraAccess(): Promise<CameraAccess> {
  const permission = await navigator.permissions?.query({ name: 'camera' }).catch(() => undefined);
  return !permission || permission.state === 'prompt' ? lastAnswer : permission.state;
}

/** Never `blocked`: asking again is how a page learns that its site settings have changed. */
export async function askCameraAccess(): Promise<CameraAccess> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    for (const track of stream.getTracks()) track.stop();
    lastAnswer = 'granted';
  } catch (error) {
    lastAnswer = (error as Error).name === 'NotAllowedError' ? 'denied' : 'unavailable';
  }
  return lastAnswer;
}

/** A page can't open the browser's settings. */
export const openCameraSettings = async (): Promise<boolean> => false;
