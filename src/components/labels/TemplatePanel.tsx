import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { switchTemplate, type LabelDesign, type LabelStyle } from '../../domain/labels/design';
import { TEMPLATE_IDS } from '../../domain/labels/templates';
import { LabelCanvas } from './LabelCanvas';
import { OptionTiles } from './OptionTiles';

const THUMBNAIL_WIDTH = 65;

interface TemplatePanelProps {
  design: LabelDesign;
  onChange(style: LabelStyle): void;
}

/** Each thumbnail shows the label that choosing it gives. */
export function TemplatePanel({ design, onChange }: TemplatePanelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionTiles
      label={t('labels.tabs.template')}
      options={TEMPLATE_IDS.map(value => ({ value, label: t(`labels.templates.${value}`) }))}
      value={design.template}
      onChange={template => onChange(switchTemplate(design, template))}
      renderTile={template => (
        <LabelCanvas
          design={{ ...design, ...switchTemplate(design, template), freeText: '' }}
          width={THUMBNAIL_WIDTH}
        />
      )}
    />
  );
}
