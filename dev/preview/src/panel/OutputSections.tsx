import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { getSharedFileUrl } from '../platform/browser-output'
import { ListSection, type SectionProps } from './PanelElements'

const MAX_FEEDBACK_COUNT = 8

export function OutputSections({ device }: SectionProps): ReactNode {
  const recordings = useStore(device.recordings)
  const clipboardText = useStore(device.store, state => state.clipboardText)
  const textLists = {
    Speech: recordings.utterances.map(({ text }) => text),
    'Shared text': recordings.sharedTexts,
    Clipboard: [clipboardText],
    'Sounds and haptics': [recordings.haptics, recordings.sounds].map(names =>
      names.slice(-MAX_FEEDBACK_COUNT).join(', ')
    ),
    'Crash reports': recordings.crashes,
  }

  return (
    <>
      <ListSection
        title="Shared files"
        emptyText="Story cards and exports download, and appear here."
        items={recordings.sharedFiles.toReversed()}
        renderItem={file => (
          <>
            {file.mimeType.startsWith('image/') && (
              <img src={getSharedFileUrl(file)} alt={file.title} />
            )}
            <a href={getSharedFileUrl(file)} download={file.fileName}>
              {file.fileName}
            </a>
            <span className="panel-hint">
              {file.mimeType} · {Math.ceil(file.bytes.length / 1000)} kB
            </span>
          </>
        )}
      />
      <ListSection
        title="Last printed page"
        emptyText="None yet."
        items={recordings.printedHtml.slice(-1)}
        renderItem={html => <iframe title="Printed page" sandbox="" srcDoc={html} />}
      />
      <ListSection
        title="Opened links"
        emptyText="Calls, directions and web pages appear here."
        items={recordings.openedUrls.toReversed()}
        renderItem={url =>
          /^https?:/.test(url) ? (
            <a href={url} target="_blank" rel="noreferrer">
              {url}
            </a>
          ) : (
            url
          )
        }
      />
      {Object.entries(textLists).map(([title, texts]) => (
        <ListSection
          key={title}
          title={title}
          emptyText="None yet."
          items={texts.filter(Boolean).reverse()}
          renderItem={text => text}
        />
      ))}
    </>
  )
}
