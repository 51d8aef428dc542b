import { useIsManager } from '@/hooks/account/use-membership';
import { ApprovalDetailScreen } from '@/screens/approvals/approval-detail-screen';

export const approvalScreens = {
  ApprovalDetail: { screen: ApprovalDetailScreen, if: useIsManager },
};
