import { createScoped } from '~/store/scope';

interface Question {
  title: string;
  message?: string;
  /** The button that goes ahead. Without one, the dialog only informs. */
  yes?: string;
  no?: string;
}

type OpenQuestion = Question & { answer: (isYes: boolean) => void };

const useQuestions = createScoped<{ waiting: OpenQuestion[] }>(() => ({ waiting: [] }));

export function useQuestion(): OpenQuestion | undefined {
  return useQuestions(({ waiting }) => waiting[0]);
}

/** Opens a dialog and resolves to whether the person went ahead. */
export function ask(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const open: OpenQuestion = {
      ...question,
      answer: (isYes) => {
        useQuestions.setState(({ waiting }) => ({
          waiting: waiting.filter((other) => other !== open),
        }));
        resolve(isYes);
      },
    };
    useQuestions.setState(({ waiting }) => ({ waiting: [...waiting, open] }));
  });
}

export async function inform(title: string, message?: string): Promise<void> {
  await ask({ title, message });
}
