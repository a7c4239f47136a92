import { createStudents } from '../../database/students';
import { PLATFORM_PRESETS } from '../../domain/platformPresets';
import type { StudentProposal } from '../../domain/proposeStudents';
import { useStores } from '../../stores/useStores';

type TitleStudent = Pick<StudentProposal, 'name' | 'platform'>;

/** The returned function adds students with their platform's commission and no price, and resolves to their ids. */
export function useCreateStudents(): (titleStudents: TitleStudent[]) => Promise<string[]> {
  const { database, purchase, services, settings } = useStores();

  return (titleStudents) => {
    const students = titleStudents.map(({ name, platform }) => ({
      name,
      language: settings.language,
      price: {
        platform,
        priceMinorUnits: null,
        currencyCode: settings.values.currencyCode,
        commissionBasisPoints: PLATFORM_PRESETS[platform].commissionBasisPoints,
      },
    }));
    return database.write((handle) =>
      createStudents(handle, { students, isUnlocked: purchase.isUnlocked, nowMs: services.clock.getNowMs() }),
    );
  };
}
