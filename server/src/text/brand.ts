/** The app's look, for the e-mail and the link page. */
export const BRAND = {
  indigo: '#312E81',
  night: '#1E1B4B',
  slate: '#0F172A',
  violet: '#7C3AED',
  deepViolet: '#4338CA',
  amber: '#F59E0B',
  mist: '#C7D2FE',
  paper: '#EEF2FF',
  grey: '#475569',
  white: '#FFFFFF',
  font: "ui-rounded, system-ui, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif",
} as const;
