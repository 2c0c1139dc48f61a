import { CHEER_MAX, countCharacters, NICKNAME_MAX } from '@race-story/core';
import { recall, remember } from '../device/memory';
import { checkFile } from '../media/checkFile';
import type { GuestPass } from '../net/guestApi';
import { packParcel, type ParcelContents } from '../outbox/parcel';
import { words } from '../words';
import type { GuestUploads } from './GuestUploads';
import { Store } from './Store';

/** A new object each time it is raised, which moves the focus to its field again. */
export interface FieldProblem {
  field: 'name' | 'cheer';
  message: string;
}

export interface ComposerState {
  name: string;
  cheer: string;
  problem: FieldProblem | null;
}

function findNameProblem(name: string): FieldProblem | null {
  if (!name) return { field: 'name', message: words.nameMissing };
  return countCharacters(name) > NICKNAME_MAX ? { field: 'name', message: words.nameTooLong } : null;
}

/** A guest who has chosen a photo may press Send for it, and must not be left thinking that it needs words. */
function findCheerProblem(cheer: string, hasChosenFiles: boolean): FieldProblem | null {
  if (!cheer) return { field: 'cheer', message: hasChosenFiles ? words.cheerMissingAfterFiles : words.cheerMissing };
  return countCharacters(cheer) > CHEER_MAX ? { field: 'cheer', message: words.cheerTooLong } : null;
}

/** The invite page's form: it turns what the guest types and chooses into parcels for the outbox. */
export class Composer extends Store<ComposerState> {
  private hasChosenFiles = false;

  /** `typed` is what was in the fields before the script arrived. */
  constructor(
    private readonly uploads: GuestUploads,
    private readonly pass: GuestPass,
    typed: { name: string; cheer: string },
  ) {
    super({ name: '', cheer: '', problem: null });
    this.setName(typed.name || recall('nickname'));
    this.setCheer(typed.cheer || recall(`draft.${pass.raceId}`));
  }

  setName(name: string): void {
    remember('nickname', name);
    this.update({ name, problem: this.problemOutside('name') });
  }

  setCheer(cheer: string): void {
    remember(`draft.${this.pass.raceId}`, cheer);
    this.update({ cheer, problem: this.problemOutside('cheer') });
  }

  addIdea(idea: string): void {
    this.setCheer(`${this.state.cheer.trimEnd()} ${idea}`.trimStart());
  }

  /** Lets go of any files that were chosen before the name. Returns the name, or asks for it and returns ''. */
  confirmName(): string {
    const name = this.state.name.trim();
    const problem = findNameProblem(name);
    if (problem) {
      this.update({ problem });
      return '';
    }
    this.uploads.outbox.sign(name);
    return name;
  }

  /** Like `confirmName`, for a guest who has only moved on from the field and should not be pulled back to it. */
  confirmNameIfValid(): void {
    if (!findNameProblem(this.state.name.trim())) this.confirmName();
  }

  sendCheer(): void {
    const nickname = this.confirmName();
    if (!nickname) return;
    const text = this.state.cheer.trim();
    const problem = findCheerProblem(text, this.hasChosenFiles);
    if (problem) return this.update({ problem });
    this.uploads.clearNews();
    this.post({ kind: 'cheer', nickname, text });
    this.setCheer('');
  }

  async sendFiles(files: File[]): Promise<void> {
    if (files.length === 0) return;
    this.hasChosenFiles = true;
    this.uploads.clearNews();
    // A guest who is unsure whether a file went chooses it again. That hurries it along and makes no second one.
    const fresh = files.filter((file) => !this.isUnsent(file));
    if (fresh.length < files.length) this.uploads.outbox.retry();
    const nickname = this.confirmName();

    await Promise.all(
      fresh.map(async (file) => {
        const { kind, problem } = await checkFile(file);
        this.post({ kind, nickname, file, refusal: problem ? { code: 'bad_file', message: problem } : null });
      }),
    );
  }

  private isUnsent({ name, size }: File): boolean {
    return this.uploads.outbox.entries.some(
      ({ parcel }) => !parcel.momentId && !parcel.refusal && parcel.file?.name === name && parcel.file.size === size,
    );
  }

  private post(contents: ParcelContents): void {
    this.uploads.outbox.add(packParcel(this.pass, contents));
  }

  private problemOutside(field: FieldProblem['field']): FieldProblem | null {
    const { problem } = this.state;
    return problem?.field === field ? null : problem;
  }
}
