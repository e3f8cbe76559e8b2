/** Follows redirects, gives the final address as the response's `url`, and rejects when offline. */
export type PageFetch = (url: string, init?: RequestInit) => Promise<Response>
