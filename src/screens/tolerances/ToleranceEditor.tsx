import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { FODMAP_GROUPS, type FodmapGroup } from '../../domain/fodmapGroups';
import { useTolerances } from '../../stores/tolerances';
import { ToleranceSheet } from './ToleranceSheet';

export function ToleranceEditor(): ReactElement {
  const { t } = useTranslation();
  const levels = useTolerances((state) => state.levels);
  const [open, setOpen] = useState<FodmapGroup | null>(null);

  return (
    <>
      <AppText tone="muted">{t('tolerances.intro')}</AppText>
      <RowGroup>
        {FODMAP_GROUPS.map((group) => (
          <ListRow
            key={group}
            title={t(`common.groups.${group}`)}
            value={t(`tolerances.levels.${levels[group]}`)}
            detail={t(`tolerances.foods.${group}`)}
            onPress={() => setOpen(group)}
          />
        ))}
      </RowGroup>
      {open && <ToleranceSheet group={open} onClose={() => setOpen(null)} />}
    </>
  );
}
