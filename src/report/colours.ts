/** For white paper, whatever the app's theme. */
export const COLOURS = {
  text: '#26303A',
  muted: '#48545B',
  heading: '#2C5A54',
  teal: '#6F9A92',
  brown: '#5E3F1F',
  paleTeal: '#E8F3F1',
  sand: '#E6DDD0',
  tan: '#C4A88A',
  paper: '#FFFFFF',
  guide: '#76828F',
  border: '#A9B3B8',
  rowLine: '#D0D7D4',
  shade: '#E3E7E9',
};
