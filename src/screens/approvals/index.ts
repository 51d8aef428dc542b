import { ApprovalDetailScreen } from '@/screens/approvals/approval-detail-screen';

export const approvalScreens = { ApprovalDetail: ApprovalDetailScreen };
