export function useApprovalCount(): number {
  return 0;
}
