export default {
  release: 'Release the lock on {{field}}',
  lengths: 'Inside lengths',
  lengthsHint: 'Type them one by one, or tap one in the plan',
  lockedCount: '{{lockedCount}} of {{totalCount}} locked',
  position: '{{position}} of {{totalCount}}',
  conflict_one: 'That disagrees by {{disagreement}} with a locked length: {{locks}}.',
  conflict_other: 'That disagrees by {{disagreement}} with {{count}} locked lengths: {{locks}}.',
  conflictingLock: '{{length}} in {{room}}',
  releaseAndApply_one: 'Release it and apply',
  releaseAndApply_other: 'Release them and apply',
};
