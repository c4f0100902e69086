import type { Average } from '../domain/insights/period';
import { counted, oneDecimal } from './words';

export const daysText = (days: number): string => counted(days, 'day');
export const spoonsText = (spoons: number): string => counted(spoons, 'spoon');
export const crashesText = (crashes: number): string => counted(crashes, 'crash', 'crashes');
export const outOfTen = ({ value }: Average): string => `${oneDecimal(value)} out of 10`;
