/** Something outside the app went wrong. Its message is shown as it is. */
export class Failure extends Error {}

const SAVE_FAILED = "Couldn't save — try again";

/** A write, a print or a share failed, and trying again may work. */
export class SaveFailure extends Failure {
  constructor(cause?: unknown) {
    super(SAVE_FAILED, { cause });
  }
}
