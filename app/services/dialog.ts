import { create } from 'zustand';
import type { ButtonKind } from '../components/Button';

export interface Question<Answer extends string = string> {
  title: string;
  message?: string;
  /** Shown large, such as a price. */
  highlight?: string;
  choices: { answer: Answer; label: string; kind: ButtonKind }[];
  dismissLabel: string;
}

type OpenQuestion = Question & { settle(answer?: string): void };

export const useDialog = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

/** Asks in a sheet, since Alert shows nothing on web. Dismissing it gives undefined. */
export function ask<Answer extends string>(question: Question<Answer>): Promise<Answer | undefined> {
  dismissDialog();
  return new Promise((resolve) => {
    const settle = (answer?: Answer): void => {
      useDialog.setState({ question: null });
      resolve(answer);
    };
    useDialog.setState({ question: { ...question, settle } });
  });
}

export function dismissDialog(): void {
  useDialog.getState().question?.settle();
}

export async function confirmLoss(
  question: Pick<Question, 'title' | 'message' | 'dismissLabel'> & { label: string },
): Promise<boolean> {
  return (await ask({ ...question, choices: [{ answer: 'yes', label: question.label, kind: 'danger' }] })) === 'yes';
}
