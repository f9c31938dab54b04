// Runs in the service worker: a tapped notice opens its item, in the open page if there is one.
self.addEventListener('notificationclick', (event) => {
  const target = event.notification.data;
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then(([page]) => {
      if (!page) {
        return self.clients.openWindow(
          `/${target.kind === 'submission' ? 'submissions' : 'timer'}/${target.id}`,
        );
      }
      page.postMessage({ opened: target });
      return page.focus();
    }),
  );
});
