export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export interface Theme {
  dark: boolean;
  colors: {
    page: string;
    card: string;
    /** Dialogs and the chosen segment. */
    raised: string;
    /** Search fields and tracks. */
    well: string;
    pressed: string;
    separator: string;
    text: string;
    secondary: string;
    tint: string;
    onSolid: string;
    scrim: string;
  };
  /** `text` reads on page, card and `soft`; white reads on `solid`. */
  tones: Record<Tone, { text: string; soft: string; solid: string }>;
}

/** Grounds for white icons and initials, the same in light and dark. */
export const hues = {
  blue: '#0A6CE0',
  green: '#1E8339',
  orange: '#C25400',
  red: '#D62D24',
  purple: '#9444C4',
  indigo: '#5553D2',
  teal: '#0B7C92',
  pink: '#D1245A',
  brown: '#86694A',
  gray: '#6C6C72',
};
export type Hue = keyof typeof hues;

export const lightTheme: Theme = {
  dark: false,
  colors: {
    page: '#F2F2F6',
    card: '#FFFFFF',
    raised: '#FFFFFF',
    well: '#E3E3E9',
    pressed: '#E9E9EE',
    separator: '#C7C7C9',
    text: '#000000',
    secondary: '#5F5F66',
    tint: '#0060C9',
    onSolid: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.4)',
  },
  tones: {
    neutral: { text: '#55555B', soft: '#E7E7EC', solid: hues.gray },
    info: { text: '#0060C9', soft: '#DEEBFC', solid: hues.blue },
    success: { text: '#17702F', soft: '#DDF3E2', solid: hues.green },
    warning: { text: '#944C00', soft: '#FFECD1', solid: hues.orange },
    danger: { text: '#BF1E16', soft: '#FDE4E2', solid: hues.red },
  },
};

export const darkTheme: Theme = {
  dark: true,
  colors: {
    page: '#000000',
    card: '#1C1C1E',
    raised: '#2C2C2E',
    well: '#232326',
    pressed: '#303033',
    separator: '#3E3E40',
    text: '#FFFFFF',
    secondary: '#A3A3AA',
    tint: '#5AABFF',
    onSolid: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.6)',
  },
  tones: {
    neutral: { text: '#B8B8BF', soft: '#323235', solid: hues.gray },
    info: { text: '#5AABFF', soft: '#12304F', solid: hues.blue },
    success: { text: '#4CD96A', soft: '#15361E', solid: hues.green },
    warning: { text: '#FFAE33', soft: '#402B0B', solid: hues.orange },
    danger: { text: '#FF7B73', soft: '#461B18', solid: hues.red },
  },
};
