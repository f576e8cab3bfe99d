/** What the report form asks before it takes something that is more often a slip than meant. */
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/context/format';
import { useReportWords } from '@/context/reportWords';
import { today } from '@/services/clock';
import { confirm } from '@/services/device/confirm';
import { presentCrew } from '@/services/outbox/draftCrew';
import { changedLines, doubtsAbout } from '@/services/outbox/draftProgress';

/** Each question resolves to whether to go on. */
export function useReportQuestions() {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useReportWords();

  const ask = (title, lines, confirmLabel) =>
    lines.length === 0 || confirm({ title, message: lines.join('\n'), confirmLabel });

  function doubtsOnDay({ date }, { startDate, lastReportDate }) {
    if (date > today()) return [t('report.dayAhead')];
    // Work that began ahead of the plan is asked about once, and not every day.
    const hasBegun = !startDate || date >= startDate || (lastReportDate && date >= lastReportDate);
    return hasBegun ? [] : [t('report.dayBeforeStart', { start: format.day(startDate) })];
  }

  return {
    /** `before` is the report as it was, when this is an edit. */
    async maySave(report, { before, site, stages }) {
      const isPlaced = report.date === before?.date && report.projectId === before.projectId;
      const day = format.day(report.date, { style: 'long' });
      const { lowered, passed } = doubtsAbout(report, before, stages);
      const passing = ({ stage, newPct, entry }) =>
        t('report.passLine', {
          name: stage.name,
          percent: format.percent(newPct),
          later: format.percent(entry.newPct),
          day: format.day(entry.date),
        });
      const lowering = (line) => `${line.stage.name}: ${words.change(line)}`;
      return (
        (await ask(
          t('report.dayTitle', { day }),
          isPlaced ? [] : doubtsOnDay(report, site),
          t('report.dayConfirm'),
        )) &&
        (await ask(t('report.lowerTitle'), lowered.map(lowering), t('report.lowerConfirm'))) &&
        ask(t('report.passTitle'), passed.map(passing), t('report.passConfirm'))
      );
    },

    mayMove(draft, site) {
      const losses = [
        changedLines(draft).length > 0 && t('report.moveDropsProgress'),
        presentCrew(draft).some(({ stageId }) => stageId) && t('report.moveClearsCrew'),
        draft.costs.some(({ stageId }) => stageId) && t('report.moveClearsStages'),
      ];
      return ask(t('report.moveTitle', { name: site.name }), losses.filter(Boolean), t('report.moveDraft'));
    },

    mayDiscard: () =>
      confirm({
        title: t('common.discardTitle'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        danger: true,
      }),
  };
}
