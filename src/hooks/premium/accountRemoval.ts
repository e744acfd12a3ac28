export async function deleteServerAccount(): Promise<
  'deleted' | 'noAccount' | 'unreachable' | 'signInNeeded'
> {
  return 'noAccount';
}

export async function forgetAccountAndPremium(): Promise<void> {}
