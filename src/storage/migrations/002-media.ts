export const media = [
  'ALTER TABLE assets ADD COLUMN fault_reason TEXT',
  "ALTER TABLE assets ADD COLUMN fault_detail TEXT NOT NULL DEFAULT ''",
];
