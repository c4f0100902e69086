// What is asked before one diary takes the place of another.
import { withoutBlanks } from '../../domain/lists';
import { type Extent } from '../../domain/records/extent';
import { attempt } from '../../store/toast';
import {
  holdsSomething,
  previewPutBack,
  previewRestore,
  putBack,
  type VolumeContents,
} from '../../store/wholeDiary';
import { extentText } from '../../wording/extent';
import { ask } from '../overlays/ask';

function contentsText({ extent, isWhole }: VolumeContents): string {
  if (isWhole) return extentText(extent);
  return extent.entries ? `${extentText(extent)}, and more that cannot be read` : 'unreadable';
}

/** Asks unless there is nothing to replace, to erase or to warn of. */
export async function askToReplace(incoming: Extent, warning?: string): Promise<boolean> {
  const { present: current, shelved, keeps } = await previewRestore();
  const erased = keeps === 'shelved' ? current : shelved;
  const erases = erased !== null && holdsSomething(erased);
  if (!erases && !warning && !current.extent.entries) return true;

  const keepsShelved = keeps === 'shelved' && shelved;
  const paragraphs = withoutBlanks([
    `The backup: ${extentText(incoming)}.`,
    warning,
    holdsSomething(current) && `This diary: ${contentsText(current)}.`,
    keepsShelved && erases && 'This diary will be erased.',
    keepsShelved && `Settings can still put back your earlier diary: ${contentsText(shelved)}.`,
    !keepsShelved && holdsSomething(current) && 'Settings can put this diary back afterwards.',
    !keepsShelved &&
      erases &&
      `The diary replaced earlier will be erased: ${contentsText(erased)}.`,
  ]);
  return ask({
    title: 'Replace this diary?',
    message: paragraphs.join('\n\n'),
    yes: erases ? 'Erase and replace' : 'Replace',
  });
}

async function askThenPutBack(): Promise<void> {
  const shelved = await previewPutBack();
  if (!shelved) return;
  const message = [
    `The replaced diary: ${contentsText(shelved)}.`,
    'The two diaries swap places, so you can swap again.',
  ].join('\n\n');
  if (await ask({ title: 'Put back the replaced diary?', message, yes: 'Put back' })) {
    await putBack();
  }
}

export const offerPutBack = (): Promise<boolean> => attempt(askThenPutBack());
