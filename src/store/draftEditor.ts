import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Calculation } from '@/domain/pricing/calculation';
import { buildNewCalculation, listCalculations } from '@/domain/pricing/defaults';
import { findReusableDraftId, saveDraft } from '@/domain/pricing/drafts';
import { buildFieldPatch, type CalculationPatch } from '@/domain/pricing/edits';
import { fieldsOf } from '@/domain/records/merge';
import type { Replica } from './replica';

interface DraftState {
  /** The stored draft, or the defaults, with the unsaved edits applied. */
  calculation: Calculation;
  hasSaveError: boolean;
  isDeleted: boolean;
}

/** Applies edits to one draft synchronously and autosaves them. The first edit creates it. */
export class DraftEditor {
  readonly state: StoreApi<DraftState>;
  /** Differs between two editors of the same draft. */
  readonly editorId: string;
  private unsavedFields: CalculationPatch = {};
  private hasSaveError = false;
  private wasStored = false;

  constructor(
    readonly replica: Replica,
    readonly draftId: string,
  ) {
    this.editorId = replica.newId();
    this.state = createStore(() => this.buildState());
  }

  get calculation(): Calculation {
    return this.state.getState().calculation;
  }

  isStored(): boolean {
    return this.replica.records.get('draft', this.draftId) !== undefined;
  }

  /** Tracks changes from other tabs and devices. Returns the unsubscribe function. */
  subscribeToReplica(): () => void {
    this.refreshState();
    return this.replica.changes.subscribe(() => this.refreshState());
  }

  applyPatch(patch: CalculationPatch): Promise<boolean> {
    this.unsavedFields = { ...this.unsavedFields, ...patch };
    this.refreshState();
    return this.saveEdits();
  }

  setField<Name extends keyof Calculation>(name: Name, value: Calculation[Name]): Promise<boolean> {
    return this.applyPatch(buildFieldPatch(name, value));
  }

  /** Resolves to false on failure. The edits are then kept, and the next save retries them. */
  async saveEdits(): Promise<boolean> {
    const fields = this.unsavedFields;
    try {
      await this.replica.commit(saveDraft(this.draftId, fields), { mergeKey: this.draftId });
      this.hasSaveError = false;
      if (this.unsavedFields === fields) {
        this.unsavedFields = {};
      }
    } catch {
      this.hasSaveError = true;
    }
    this.refreshState();
    return !this.hasSaveError;
  }

  private buildState(): DraftState {
    const { records } = this.replica;
    const draft = records.get('draft', this.draftId);
    if (draft) {
      this.wasStored = true;
    }
    const calculation = draft
      ? { ...fieldsOf(draft), ...this.unsavedFields }
      : buildNewCalculation(records, this.unsavedFields);
    return { calculation, hasSaveError: this.hasSaveError, isDeleted: this.wasStored && !draft };
  }

  /** Skips equal states, so that a completed save causes no render. */
  private refreshState(): void {
    const nextState = this.buildState();
    if (JSON.stringify(nextState) !== JSON.stringify(this.state.getState())) {
      this.state.setState(nextState);
    }
  }
}

export function openBlankDraft(replica: Replica): DraftEditor {
  const reusableId = findReusableDraftId(replica.records, replica.state.deviceId);
  return new DraftEditor(replica, reusableId ?? replica.newId());
}

/** Opens `draftId` if it exists, else the most recently edited draft, else a blank one. */
export function openDraft(replica: Replica, draftId?: string): DraftEditor {
  const { records } = replica;
  const draft = records.get('draft', draftId) ?? listCalculations(records, 'draft')[0];
  return draft ? new DraftEditor(replica, draft.id) : openBlankDraft(replica);
}
