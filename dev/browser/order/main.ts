import '../../../web/order/main';
