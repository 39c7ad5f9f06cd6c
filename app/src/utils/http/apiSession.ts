import { routes, type RouteArguments, type RouteName, type RouteReply } from '@wellness/core';
import type { ApiFailure, ApiResult, Tokens } from '../../types/api';
import type { TokenVault } from '../../types/device';
import { readSignIn, writeSignIn } from './savedSignIn';
import { UNREACHABLE, type SendOptions, type Transport } from './transport';

const SIGNED_OUT: ApiFailure = { code: 'unauthorized', message: 'Sign in to continue.' };

/** One object per sign-in, so that a reply can tell whether its sign-in is still the current one. */
interface SignIn {
  tokens: Tokens;
  refreshing?: Promise<ApiFailure | undefined>;
}

/** Sends calls as the signed-in practitioner, and keeps the tokens fresh and saved. */
export class ApiSession {
  private current: SignIn | null = null;
  private toRevoke: string[] = [];

  constructor(
    private readonly transport: Transport,
    private readonly vault: TokenVault,
    private readonly onExpired: (why: ApiFailure) => void,
  ) {}

  /** Takes up the saved sign-in and gives its practitioner. Throws if the vault cannot be read. */
  async restore(): Promise<string | null> {
    const { tokens, toRevoke } = await readSignIn(this.vault);
    this.toRevoke = toRevoke;
    if (tokens && tokens.practitionerId === this.current?.tokens.practitionerId) this.current.tokens = tokens;
    else this.current = tokens && { tokens };
    return tokens?.practitionerId ?? null;
  }

  async begin({ accessToken, refreshToken, practitionerId }: Tokens): Promise<void> {
    const tokens = { accessToken, refreshToken, practitionerId };
    await writeSignIn(this.vault, tokens, this.toRevoke);
    this.current = { tokens };
  }

  /** Forgets the tokens at once. The server is told by `revokeEnded`, when it can be reached. */
  async end(): Promise<void> {
    if (this.current) this.toRevoke.push(this.current.tokens.refreshToken);
    this.current = null;
    await writeSignIn(this.vault, null, this.toRevoke);
  }

  async revokeEnded(): Promise<void> {
    for (const refreshToken of [...this.toRevoke]) {
      if ((await this.transport('logout', { refreshToken })).error) return;
      this.toRevoke = this.toRevoke.filter((token) => token !== refreshToken);
      await writeSignIn(this.vault, this.current?.tokens ?? null, this.toRevoke);
    }
  }

  async send<Name extends RouteName>(
    name: Name,
    routeArguments: RouteArguments<Name>,
    options?: SendOptions,
  ): Promise<ApiResult<RouteReply<Name>>> {
    if ('public' in routes[name]) return this.transport(name, routeArguments, options);
    const signIn = this.current;
    if (!signIn) return { error: SIGNED_OUT };
    const attempt = () =>
      this.transport(name, routeArguments, { ...options, accessToken: signIn.tokens.accessToken });

    const { accessToken } = signIn.tokens;
    let result = await attempt();
    if (result.error?.code === 'unauthorized' && signIn === this.current) {
      const error = accessToken === signIn.tokens.accessToken ? await this.refreshOnce(signIn) : undefined;
      result = error ? { error } : await attempt();
    }
    return signIn === this.current ? result : { error: SIGNED_OUT };
  }

  private refreshOnce(signIn: SignIn): Promise<ApiFailure | undefined> {
    return (signIn.refreshing ??= this.vault
      .exclusively(() => this.refresh(signIn))
      // The vault failed. The saved refresh token still works, so a later call tries again.
      .catch(() => UNREACHABLE)
      .finally(() => delete signIn.refreshing));
  }

  private async refresh(signIn: SignIn): Promise<ApiFailure | undefined> {
    // Another tab may have rotated the tokens, and using an outdated one would end the sign-in.
    const { tokens } = await readSignIn(this.vault);
    if (tokens?.practitionerId !== signIn.tokens.practitionerId) return SIGNED_OUT;
    const { data, error } = await this.transport('refresh', { refreshToken: tokens.refreshToken });
    if (signIn !== this.current) return SIGNED_OUT;
    if (error?.code === 'unauthorized') this.onExpired(error);
    if (error) return error;
    const renewed = { ...tokens, accessToken: data.accessToken, refreshToken: data.refreshToken };
    await writeSignIn(this.vault, renewed, this.toRevoke);
    signIn.tokens = renewed;
    return undefined;
  }
}
