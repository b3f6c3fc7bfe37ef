/** A chat-completions server on loopback, with the real adapter pointed at it for one test. */
import { once } from 'node:events'
import type { IncomingMessage, ServerResponse } from 'node:http'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { json } from 'node:stream/consumers'
import { chatModelFrom } from '@sunpatch/functions/ai/chatCompletions'
import { onTestFinished } from 'vitest'
import { LOOPBACK } from '../../../dev/ports'
import { serverWith } from './inProcess'

export type Respond = (response: ServerResponse) => void

interface Received extends Pick<IncomingMessage, 'method' | 'url' | 'headers'> {
  body: unknown
}

export function completion(content: string, finishReason = 'stop') {
  const message = { role: 'assistant', content }
  return JSON.stringify({ choices: [{ index: 0, message, finish_reason: finishReason }] })
}

export async function startModelServer(respond: Respond, settings: Record<string, string> = {}) {
  const requests: Received[] = []
  const server = createServer(async (request, response) => {
    const body = await json(request)
    requests.push({ method: request.method, url: request.url, headers: request.headers, body })
    respond(response)
  })
  await once(server.listen(0, LOOPBACK), 'listening')
  onTestFinished(() => {
    server.closeAllConnections()
    server.close()
  })
  const AI_BASE_URL = `http://${LOOPBACK}:${(server.address() as AddressInfo).port}/v1`
  const model = chatModelFrom({ AI_BASE_URL, AI_MODEL: 'test-model', ...settings })
  return { requests, call: serverWith({ model }) }
}
