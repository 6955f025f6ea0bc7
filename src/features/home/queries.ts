export function useParentBadgeCounts() {
  return { approvalCount: 0, alertCount: 0 };
}
