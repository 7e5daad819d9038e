export * from './cameraRecording';
export * from './offscreenTarget';
