/** Returns `ticket` with a reason for managers to review it: "harm" or "late_report". */
export const flagForReview = (ticket, reason) => ({
  ...ticket,
  needsReview: true,
  reviewReasons: [...new Set([...ticket.reviewReasons, reason])],
});
