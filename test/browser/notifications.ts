/**
 * Records each `showNotification` call that succeeds. Call it before the first navigation.
 * Polling `getNotifications` instead can lose a notification that is being shown at that moment.
 */
export const recordNotifications = (page) =>
  page.addInitScript(() => {
    window.shownNotifications = [];
    const { showNotification } = ServiceWorkerRegistration.prototype;
    ServiceWorkerRegistration.prototype.showNotification = async function (title, options) {
      await showNotification.call(this, title, options);
      window.shownNotifications.push(`${title}: ${options.body}`);
    };
  });

export const getShownNotifications = (page) => page.evaluate(() => window.shownNotifications);
