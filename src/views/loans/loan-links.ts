export function loanLink(id: string): string {
  return `/loans/${id}`;
}

export function newLoanLink(borrowerId?: string): string {
  return borrowerId ? `/loans/new?borrowerId=${borrowerId}` : "/loans/new";
}
