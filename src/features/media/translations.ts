export const mediaTranslations = {
  picker: {
    titles: { photo: 'Add a photo', video: 'Add a video', both: 'Add a photo or video' },
    camera: { photo: 'Take a photo', video: 'Record a video' },
    library: { photo: 'Choose a photo', video: 'Choose a video' },
    videoLimit: 'Up to {{seconds}} seconds',
    preparingTitle: 'Getting your video ready',
    preparingMessage: 'We’re making it smaller, so it sends quickly. Keep Paddlekin open.',
    videoTooLong: 'That video is longer than {{seconds}} seconds. Trim it or choose a shorter one.',
    tooLarge: 'That file is too large to send. Try a different one.',
    failed: 'We couldn’t use that file. Check that your device has space, or try a different one.',
  },
  permission: {
    title: 'Camera access is off',
    message: 'To take photos and videos here, allow the camera in Settings. Your library works without it.',
    openSettings: 'Open Settings',
  },
  unavailable: 'Couldn’t load',
  photoError: 'This photo didn’t load.',
  videoError: 'This video didn’t load.',
  videoLabel: '{{label}}, {{duration}}',
} as const;
