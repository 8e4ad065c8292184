export const safetyTranslations = {
  title: 'Water safety',
  firstTimeHeading: 'Before your first lesson',
  heading: 'Stay close, every time',
  introduction:
    'Young children can drown silently, in seconds, in very little water. No lesson makes a child drown-proof.',
  confirm: 'I’ll stay within reach',
  rules: {
    reach: {
      title: 'Stay within arm’s reach',
      text: 'Even with a lifeguard on duty. Never leave your child alone in the bath, or with a brother or sister.',
    },
    phone: {
      title: 'Put the phone away',
      text: 'Watch the video first, then give your child all your attention.',
    },
    force: {
      title: 'Never force it',
      text: 'No dunking and no breath-holding games. Keep every dip willing and under three seconds.',
    },
    warmth: {
      title: 'Keep it warm and short',
      text: 'A pool should be at least 30°C for babies, and 32°C under three months. Get out at the first shiver.',
    },
    floats: {
      title: 'Floats don’t keep a child safe',
      text: 'Armbands and inflatables replace neither you nor a life jacket. Never use a neck float.',
    },
    health: {
      title: 'Swim only when well',
      text: 'Stay out with a fever or an ear infection, and for 48 hours after diarrhoea.',
    },
  },
  signsTitle: 'Call emergency services if your child',
  signs: {
    breathing: 'isn’t breathing, or struggles to breathe',
    response: 'doesn’t respond, is floppy or is hard to wake',
    colour: 'has blue or grey lips or skin',
    seizure: 'has a seizure',
    afterWater: 'keeps coughing or isn’t themselves after going under, even hours later',
    head: 'is drowsy or keeps being sick after a bump to the head',
    chemicals: 'has swallowed chemicals (don’t make them sick)',
  },
  rescueTitle: 'If your child isn’t breathing normally',
  rescue: {
    call: {
      title: 'Lift them out and call {{number}}',
      text: 'Shout for help and put your phone on speaker.',
    },
    breaths: { title: 'Give five rescue breaths', text: 'The call handler will tell you how.' },
    compressions: { title: 'Start chest compressions', text: 'Follow the call handler until help arrives.' },
  },
  disclaimer: 'This page doesn’t replace a first-aid course or medical advice.',
  emergency: {
    title: 'This may be an emergency',
    message:
      'Call emergency services now. Get your child out of the water, stay with them and do what the call handler says.',
    call: 'Call {{number}}',
    callFailed: 'This device can’t make calls. Dial {{number}} on any phone.',
    openPage: 'Water safety and first aid',
  },
} as const;
