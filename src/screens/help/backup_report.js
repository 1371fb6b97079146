import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect, useRef, useState} from 'react';
import {Notice} from '../../components/feedback/notice';
import {useStore} from '../../components/store_context';

/**
 * Returns [report, runTask]. runTask(task, describeResult) sets report to the
 * description of the task's result, which is a toast if the screen has closed.
 */
export function useBackupReport() {
  const {toasts} = useStore();
  const [report, setReport] = useState();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function runTask(task, describeResult) {
    setReport(undefined);
    const nextReport = describeResult(await task());
    if (isMounted.current) {
      setReport(nextReport);
    } else if (nextReport?.isSuccess) {
      toasts.showSuccess(nextReport.title);
    } else if (nextReport) {
      toasts.showError(nextReport.title);
    }
  }

  return [report, runTask];
}

export function ReportNotice({report: {title, message, isSuccess}}) {
  return (
    <Notice
      icon={isSuccess ? CircleCheck : TriangleAlert}
      tint={isSuccess ? 'green' : 'red'}
      title={title}
      message={message}
    />
  );
}
