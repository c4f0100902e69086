// The measures of a page, in points.
import { PAGE_MARGIN, type Paper } from '../files/types';

const SIZES = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
/** Keeps a border at the edge from being shaved, and rounding from starting a new page. */
const SLACK = { across: 2, down: 6 };

export const FOOTER_HEIGHT = 26;

export const bodyWidth = (paper: Paper): number =>
  SIZES[paper].width - 2 * PAGE_MARGIN - SLACK.across;

/** Between the margins, with the footer. */
export const pageHeight = (paper: Paper): number =>
  SIZES[paper].height - 2 * PAGE_MARGIN - SLACK.down;

export const bodyHeight = (paper: Paper): number => pageHeight(paper) - FOOTER_HEIGHT;
