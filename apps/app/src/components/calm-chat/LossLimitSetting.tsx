import { useState, type ReactElement } from 'react';
import { LossLimitRow } from './LossLimitRow';
import { LossLimitSheet } from './LossLimitSheet';

export function LossLimitSetting(): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <LossLimitRow onPress={() => setIsEditing(true)} />
      {isEditing && <LossLimitSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
